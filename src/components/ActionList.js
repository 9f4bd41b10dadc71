import { Fragment } from 'react';

import ActionRow from './ActionRow.js';
import Card from './Card.js';
import Divider from './Divider.js';

/** actions holds the props of one ActionRow each. */
export default function ActionList({ actions, ...cardProps }) {
  return (
    <Card isList {...cardProps}>
      {actions.map((action, index) => (
        <Fragment key={action.title}>
          {index > 0 && <Divider isInset />}
          <ActionRow {...action} />
        </Fragment>
      ))}
    </Card>
  );
}
