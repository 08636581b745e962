import type { ImageLinks, ImageSize } from '@ruya/core';
import type { ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, Icon } from '@/ui';
import { usePictureFile } from './use-picture-file';

interface ServerPictureProps {
  /** A ready picture. */
  image: ImageLinks;
  size: ImageSize;
  /** For a screen reader. Without one the picture is ornament. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Every picture from the server is shown through this, from the device's copy. It is known by its id; its addresses expire. */
export function ServerPicture({ image, size, label, style }: ServerPictureProps): ReactNode {
  const uri = usePictureFile(image, size);
  return (
    <View style={[styles.ground, style]}>
      <Icon name="image" tone="faint" />
      {uri && (
        <Image
          source={{ uri }}
          accessible={Boolean(label)}
          aria-label={label}
          aria-hidden={!label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
});
