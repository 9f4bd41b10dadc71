import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import EqualRow from '../../components/EqualRow.js';
import ErrorCard from '../../components/ErrorCard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { ERROR_MESSAGES } from '../../constants/messages.js';
import {
  LISTING_TYPE_LABELS,
  PRICE_RANGE_LABELS,
  ROOM_TYPE_LABELS,
} from '../../constants/options.js';
import { useFormStore, useGenerationStore } from '../../hooks/useStores.js';
import { useSystemActions } from '../../hooks/useSystemActions.js';
import { joinDetails } from '../../utils/format.js';
import JobThumbnail from './JobThumbnail.js';

export default function GenerationFailure({ onBack }) {
  const navigation = useNavigation();
  const { errorKind, input, generateReport } = useGenerationStore();
  const pickPhoto = useFormStore(state => state.pickPhoto);
  const { openUrl } = useSystemActions();
  const { fix } = ERROR_MESSAGES[errorKind];

  function openFix() {
    if (fix.url) {
      openUrl(fix.url);
    } else {
      navigation.navigate(fix.routeName, fix.params);
    }
    if (fix.shouldPickPhoto) {
      pickPhoto();
    }
  }

  const retryButton = (
    <Button
      title="Retry"
      icon="refresh"
      variant={fix ? 'secondary' : 'primary'}
      onPress={generateReport}
    />
  );
  const backButton = (
    <Button title="Back" variant="secondary" onPress={onBack} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={ROOM_TYPE_LABELS[input.roomType]}
          subtitle={joinDetails(
            LISTING_TYPE_LABELS[input.listingType],
            PRICE_RANGE_LABELS[input.priceBracket],
          )}
          leading={<JobThumbnail />}
        />
      }
    >
      <ErrorCard errorKind={errorKind}>
        {fix ? (
          <>
            <Button
              title={fix.label}
              icon={fix.url && 'open-in-new'}
              onPress={openFix}
            />
            <EqualRow>
              {backButton}
              {retryButton}
            </EqualRow>
          </>
        ) : (
          <>
            {retryButton}
            {backButton}
          </>
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          Your photo and choices are kept.
        </AppText>
      </ErrorCard>
    </Screen>
  );
}
