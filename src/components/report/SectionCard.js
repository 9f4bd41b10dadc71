import Card from '../Card.js';
import PlaceholderLines from './PlaceholderLines.js';

/** While isWriting, placeholder lines follow the content that has arrived. */
export default function SectionCard({ isWriting, children }) {
  return (
    <Card>
      {children}
      {isWriting && <PlaceholderLines />}
    </Card>
  );
}
