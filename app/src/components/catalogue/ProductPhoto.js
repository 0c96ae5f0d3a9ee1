import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Radius } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import usePhotoUri from '../../hooks/usePhotoUri';
import Icon from '../Icon';

/**
 * A product's stored photo, or a placeholder. It is a square of `size` points; with `aspectRatio`
 * it fills the width of its parent instead.
 */
export default function ProductPhoto({ photoUrl, size = 48, aspectRatio, style }) {
  const colors = useColors();
  const uri = usePhotoUri(photoUrl);
  const [failedUri, setFailedUri] = useState(null);
  const dimensions = aspectRatio ? { width: '100%', aspectRatio } : { width: size, height: size };

  return (
    <View aria-hidden style={[styles.frame, dimensions, { backgroundColor: colors.field }, style]}>
      {uri && uri !== failedUri ? (
        <Image
          testID="product-photo"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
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
});
