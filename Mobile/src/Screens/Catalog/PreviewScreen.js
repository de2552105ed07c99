import { useState } from 'react';
import { PreviewStack } from '../../Components/preview/PreviewStack';
import { RatedPreviews } from '../../Components/preview/RatedPreviews';
import { Segments } from '../../Components/controls/Segments';
import { Page, Toolbar } from '../../Components/layout/Page';

const VIEWS = { incoming: 'Incoming', rated: 'Rated' };

export function PreviewScreen() {
  const [view, setView] = useState('incoming');
  return (
    <Page title="Preview & Rate">
      <Toolbar>
        <Segments label="Show" options={VIEWS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'incoming' ? (
        <PreviewStack onSeeRated={() => setView('rated')} />
      ) : (
        <RatedPreviews onSeeIncoming={() => setView('incoming')} />
      )}
    </Page>
  );
}
