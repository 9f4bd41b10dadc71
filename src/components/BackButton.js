import IconButton from './IconButton.js';

export default function BackButton({ variant = 'header', onPress }) {
  return (
    <IconButton
      icon="arrow-left"
      label="Back"
      variant={variant}
      onPress={onPress}
    />
  );
}
