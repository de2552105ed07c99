import { useState } from 'react';
import { PreviewStack } from '../../Components/preview/PreviewStack';
import { RatedPreviews } from '../../Components/preview/RatedPreviews';
import { ViewSwitch } from '../../Components/controls/ViewSwitch';
import { Page } from '../../Components/layout/Page';

const VIEWS = { incoming: 'Incoming', rated: 'Rated' };

export function PreviewScreen() {
  const [view, setView] = useState('incoming');
  return (
    <Page title="Preview & Rate">
      <ViewSwitch options={VIEWS} value={view} onChange={setView} />
      {view === 'incoming' ? (
        <PreviewStack onSeeRated={() => setView('rated')} />
      ) : (
        <RatedPreviews onSeeIncoming={() => setView('incoming')} />
      )}
    </Page>
  );
}
