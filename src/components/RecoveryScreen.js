import ErrorCard from './ErrorCard.js';
import ScreenHeader from './ScreenHeader.js';
import TryAgainButton from './TryAgainButton.js';

/** Replaces the navigator when the app cannot show any screen. */
export default function RecoveryScreen({ errorKind, onRetry }) {
  return (
    <>
      <ScreenHeader
        title="StageBrief"
        subtitle="One photo in, a full staging plan out."
      />
      <ErrorCard errorKind={errorKind}>
        <TryAgainButton onPress={onRetry} />
      </ErrorCard>
    </>
  );
}
