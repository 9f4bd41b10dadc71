import Button from './Button.js';
import ErrorCard from './ErrorCard.js';
import ScreenHeader from './ScreenHeader.js';

/** Replaces the navigator when the app cannot show any screen. */
export default function RecoveryScreen({ errorKind, onRetry }) {
  return (
    <>
      <ScreenHeader
        title="StageBrief"
        subtitle="One photo in, a full staging plan out."
      />
      <ErrorCard errorKind={errorKind}>
        <Button title="Try again" icon="refresh" onPress={onRetry} />
      </ErrorCard>
    </>
  );
}
