import { useFocusEffect } from '@react-navigation/native';
import { Fragment, useCallback, useRef } from 'react';

import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import FormScreen from '../../components/FormScreen.js';
import { useSettingsStore } from '../../hooks/useStores.js';
import GenerateFooter from './GenerateFooter.js';
import KeyRequiredCard from './KeyRequiredCard.js';
import NotesField from './NotesField.js';
import PhotoSlot from './PhotoSlot.js';
import PropertyField from './PropertyField.js';
import Selector from './Selector.js';
import { SELECTORS } from './selectors.js';

export default function NewReportScreen() {
  const hasApiKey = useSettingsStore(state => state.apiKey !== null);
  const screenRef = useRef(null);

  // Each room starts at the photo, wherever the last one left the form.
  useFocusEffect(useCallback(() => screenRef.current.scrollTo(0), []));

  return (
    <FormScreen
      ref={screenRef}
      title="New report"
      subtitle="One photo in, a full staging plan out."
      footer={<GenerateFooter />}
    >
      {!hasApiKey && <KeyRequiredCard />}
      <PhotoSlot />
      <Card isList>
        {SELECTORS.map(selector => (
          <Fragment key={selector.field}>
            <Selector {...selector} />
            <Divider isInset />
          </Fragment>
        ))}
        <PropertyField />
      </Card>
      <NotesField />
    </FormScreen>
  );
}
