import { Button, Center, Image, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';

import { Dialog } from '../../components/dialog';

// A fixed size keeps the thread from shifting while photos load.
const THUMBNAIL_SIZE = { w: 280, h: 210 };

export function MessagePhoto({ imageUrl }: { imageUrl: string }): ReactNode {
  const [isViewerOpen, viewer] = useDisclosure();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Center {...THUMBNAIL_SIZE}>
        <Button variant="default" onClick={() => setHasFailed(false)}>
          Photo didn’t load. Retry
        </Button>
      </Center>
    );
  }
  return (
    <>
      <UnstyledButton display="block" bdrs={16} aria-label="View photo" onClick={viewer.open}>
        <Image
          {...THUMBNAIL_SIZE}
          src={imageUrl}
          alt=""
          radius={16}
          loading="lazy"
          onError={() => setHasFailed(true)}
        />
      </UnstyledButton>
      {isViewerOpen && (
        <Dialog title="Photo" width={1100} onClose={viewer.close}>
          <Image src={imageUrl} alt="The photo in this message" fit="contain" mah="70dvh" />
        </Dialog>
      )}
    </>
  );
}
