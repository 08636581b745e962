import type { ImageLinks, ImageSize } from '@ruya/core';
import { type ReactNode, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useOnline } from '@/api';
import { colors, Icon } from '@/ui';
import { addressIn, pictureAddress } from './picture-address';

interface ServerPictureProps {
  /** A ready picture. */
  image: ImageLinks;
  size: ImageSize;
  /** For a screen reader. Without one the picture is ornament. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

function Picture({ image, size, label }: ServerPictureProps): ReactNode {
  // Each reply signs anew. Staying with the first address spares loading the same picture again.
  const [source, setSource] = useState({ uri: addressIn(image, size), renewed: false });
  const renew = (): void => {
    if (source.renewed) return;
    pictureAddress(image.id, size).then(
      (uri) => setSource({ uri, renewed: true }),
      () => undefined,
    );
  };
  return (
    <Image
      // Tried again when the connection comes back.
      key={String(useOnline() || source.renewed)}
      source={{ uri: source.uri }}
      alt={label}
      aria-hidden={!label}
      onError={renew}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Every picture from the server is shown through this. It is known by its id; its addresses expire. */
export function ServerPicture(props: ServerPictureProps): ReactNode {
  return (
    <View style={[styles.ground, props.style]}>
      <Icon name="image" tone="faint" />
      <Picture key={`${props.image.id}/${props.size}`} {...props} />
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
