import { Paper, type ElementProps, type PaperProps } from '@mantine/core';
import type { ReactNode } from 'react';

type CardProps = PaperProps & ElementProps<'section', keyof PaperProps>;

/** With an `aria-label`, a card is a region landmark. */
export function Card(props: CardProps): ReactNode {
  return <Paper component="section" radius="lg" shadow="sm" p="lg" {...props} />;
}
