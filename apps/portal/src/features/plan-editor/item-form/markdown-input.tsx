import { Input, Text, Textarea, type TextareaProps } from '@mantine/core';
import { useDeferredValue, type ReactNode } from 'react';

import { Markdown } from '../../../components/markdown';
import classes from './item-form.module.css';

export function MarkdownInput(props: TextareaProps & { value: string }): ReactNode {
  // Parsing a long recipe must not delay the keystroke.
  const previewSource = useDeferredValue(props.value);
  return (
    <div className={classes.columns}>
      <Textarea className={classes.half} classNames={{ input: classes.markdownText }} {...props} />
      <Input.Wrapper label="Preview" labelElement="div" className={classes.half}>
        <div role="group" aria-label="Preview" tabIndex={0} className={classes.preview}>
          {previewSource.trim() ? (
            <Markdown source={previewSource} />
          ) : (
            <Text c="dimmed">
              What she’ll read appears here. Start a line with ## for a heading, - for a list or 1.
              for steps.
            </Text>
          )}
        </div>
      </Input.Wrapper>
    </div>
  );
}
