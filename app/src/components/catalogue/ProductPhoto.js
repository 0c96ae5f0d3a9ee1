import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Radius } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import usePhotoUri from '../../hooks/usePhotoUri';
import Icon from '../Icon';

const TINTS = ['warningTint', 'successTint', 'dangerTint', 'primaryTint'];

/** A product keeps its tint on every screen, and neighbours in a list mostly differ. */
function selectTint(photoUrl) {
  const checksum = Array.from(photoUrl).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TINTS[checksum % TINTS.length];
}

/**
 * A product's stored photo, or a placeholder. It is a square of `size` points; with `aspectRatio`
 * it fills the width of its parent instead.
 */
export default function ProductPhoto({ photoUrl, size = 48, aspectRatio, style }) {
  const colors = useColors();
  const uri = usePhotoUri(photoUrl);
  const [failedUri, setFailedUri] = useState(null);
  const hasPhoto = Boolean(uri) && uri !== failedUri;
  const backgroundColor = hasPhoto ? `${colors[selectTint(photoUrl)]}B3` : colors.field;
  const dimensions = aspectRatio ? { width: '100%', aspectRatio } : { width: size, height: size };

  return (
    <View aria-hidden style={[styles.frame, dimensions, { backgroundColor }, style]}>
      {hasPhoto ? (
        <Image
          testID="product-photo"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="contain"
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : (
        <Icon name="basket-outline" size={aspectRatio ? 44 : size / 2} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.control,
  },
  image: { position: 'absolute', top: '10%', bottom: '10%', left: '10%', right: '10%' },
});
