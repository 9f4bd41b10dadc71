import Button from './Button.js';

export default function TryAgainButton({ onPress }) {
  return <Button title="Try again" icon="refresh" onPress={onPress} />;
}
