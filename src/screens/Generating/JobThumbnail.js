import { StyleSheet } from 'react-native';

import Photo from '../../components/Photo.js';
import { RADII, SIZES } from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useGenerationStore } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';

export default function JobThumbnail() {
  const uri = useGenerationStore(job => job.input.photo.uri);
  const borderColor = useTheme().onBrand;
  const isCompact = useIsCompact();
  return (
    <Photo
      uri={uri}
      style={[styles.thumbnail, isCompact && styles.compact, { borderColor }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZES.thumbnailWidth,
    height: SIZES.thumbnailHeight,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
  compact: { width: SIZES.compactThumbnail, height: SIZES.compactThumbnail },
});
