import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import layout from '../../components/layout.js';
import Notice from '../../components/Notice.js';
import Photo from '../../components/Photo.js';
import Touchable from '../../components/Touchable.js';
import { PHOTO_MESSAGES } from '../../constants/messages.js';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormStore } from '../../hooks/useStores.js';
import { useSystemActions } from '../../hooks/useSystemActions.js';
import { useTheme } from '../../hooks/useTheme.js';

function EmptySlot({ isBusy, onPress }) {
  const colors = useTheme();
  return (
    <Touchable
      label="Choose a room photo"
      disabled={isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        layout.center,
        styles.emptySlot,
        {
          backgroundColor: colors.accentBackground,
          borderColor: colors.accentBorder,
        },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator size="large" color={colors.accent} />
      ) : (
        <Icon name="image-plus-outline" size={SIZES.iconHero} />
      )}
      <AppText variant="button" color="accent" isCentered>
        {isBusy ? 'Preparing your photo…' : 'Choose a room photo'}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {isBusy
          ? 'Photos in the cloud take a little longer.'
          : 'Empty or furnished. Wide shots work best.'}
      </AppText>
    </Touchable>
  );
}

function ChosenPhoto({ uri, isBusy, onReplace, onRemove }) {
  return (
    <View>
      <Photo uri={uri} label="Chosen room photo" style={styles.photo} />
      <View style={[layout.wrappingRow, styles.photoActions]}>
        <Button
          title={isBusy ? 'Preparing your photo…' : 'Replace'}
          icon="image-sync-outline"
          variant="photo"
          isSmall
          isBusy={isBusy}
          onPress={onReplace}
        />
        {!isBusy && (
          <Button
            title="Remove"
            icon="close"
            variant="photo"
            isSmall
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}

export default function PhotoSlot() {
  const photo = useFormStore(state => state.photo);
  const isBusy = useFormStore(state => state.isPreparingPhoto);
  const errorKind = useFormStore(state => state.photoErrorKind);
  const pickPhoto = useFormStore(state => state.pickPhoto);
  const removePhoto = useFormStore(state => state.removePhoto);
  const { openAppSettings } = useSystemActions();
  useAnnouncement(photo && !isBusy && !errorKind ? 'Photo ready' : null);

  return (
    <>
      {errorKind && (
        <Notice icon="image-off-outline" {...PHOTO_MESSAGES[errorKind]}>
          {errorKind === 'denied' && (
            <Button
              title="Open Settings"
              variant="surface"
              isSmall
              onPress={openAppSettings}
            />
          )}
        </Notice>
      )}
      {photo ? (
        <ChosenPhoto
          uri={photo.uri}
          isBusy={isBusy}
          onReplace={pickPhoto}
          onRemove={removePhoto}
        />
      ) : (
        <EmptySlot isBusy={isBusy} onPress={pickPhoto} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptySlot: {
    padding: SPACING.xl,
    gap: SPACING.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADII.card },
  photoActions: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    justifyContent: 'flex-end',
  },
});
