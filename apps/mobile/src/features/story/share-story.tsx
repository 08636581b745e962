import { type ComponentProps, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { share } from '@/device/share';
import { Button, colors, radius, Sheet } from '@/ui';
import { ShareButton } from './share-button';
import { STORY } from './story-backdrop';
import { StoryFrame } from './story-frame';

const PICTURE = { width: 1080, height: 1920 };
/** What the sheet needs for its title and its button. */
const SHEET_ROOM = 280;

function StoryPreview({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  const window = useWindowDimensions();
  const scale = Math.min(0.64, Math.max(0.3, (window.height - SHEET_ROOM) / STORY.height));
  const capture = (): Promise<string> =>
    frame.current ? share.capture(frame.current, PICTURE) : Promise.reject(new Error('No Story is shown'));
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Hikâye görselinin önizlemesi"
        style={[styles.preview, { width: STORY.width * scale, height: STORY.height * scale }]}
      >
        <View style={[STORY, { transform: [{ scale }] }]}>
          <StoryFrame ref={frame}>{children}</StoryFrame>
        </View>
      </View>
      <ShareButton label="Paylaş" picture={capture} />
    </>
  );
}

interface ShareStoryProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  /** What the Story shows, in a column of 340 by about 440 points. Write its words with `StoryText`. */
  children: ReactNode;
}

/** A button that shows its children on the Story frame, and shares that as a 1080×1920 picture. */
export function ShareStory({ variant, children }: ShareStoryProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="share" label="Hikâye olarak paylaş" variant={variant} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Hikâyen" onClose={() => setOpen(false)}>
          <StoryPreview>{children}</StoryPreview>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.night,
  },
});
