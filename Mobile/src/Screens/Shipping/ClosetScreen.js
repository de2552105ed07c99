import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { OwedBoxNote } from '../../Components/billing/OwedBoxNote';
import { EntryList } from '../../Components/closet/EntryList';
import { EntrySheet } from '../../Components/closet/EntrySheet';
import { FavoritesGrid } from '../../Components/closet/FavoritesGrid';
import { ShipBar } from '../../Components/closet/ShipBar';
import { ShipSheet } from '../../Components/closet/ShipSheet';
import { ViewSwitch } from '../../Components/controls/ViewSwitch';
import { MemberTab } from '../../Components/layout/MemberTab';
import { Scroll } from '../../Components/layout/Page';
import { PushInvitation } from '../../Components/notifications/PushInvitation';
import { EmptyState } from '../../Components/status/EmptyState';
import { Loaded } from '../../Components/status/Loaded';
import { useCloset } from '../../Context/ClosetContext';

const VIEWS = { closet: 'Closet', favorites: 'Favorites' };

export function ClosetScreen({ navigation, route }) {
  const { query, entries, gate, standing } = useCloset();
  const [editingId, setEditingId] = useState(null);
  // The confirm sheet keeps the pieces as the member saw them, whatever happens to the closet
  // meanwhile.
  const [piecesToShip, setPiecesToShip] = useState(null);
  const view = route.params?.view === 'favorites' ? 'favorites' : 'closet';
  const editing = entries.find((entry) => entry.itemId === editingId);
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  function showShipment({ id }) {
    setPiecesToShip(null);
    navigation.navigate('ShipmentDetail', { shipmentId: id });
  }

  const owedNote = <OwedBoxNote subscription={standing?.subscription} />;
  const renderCloset = () =>
    entries.length > 0 ? (
      <EntryList onEdit={setEditingId} header={owedNote}>
        <PushInvitation reason="Want to hear if one of these sells out or comes back?" />
      </EntryList>
    ) : (
      <Scroll query={query}>
        {owedNote}
        <EmptyState
          icon="wardrobe-outline"
          message="Your closet is empty. Add the pieces you want in your next box."
          action="See pieces for you"
          onPress={() => navigation.navigate('ForYou')}
        />
      </Scroll>
    );

  const startShipping = () => setPiecesToShip(entries.filter((entry) => entry.available));

  return (
    <MemberTab
      title="Closet"
      footer={view === 'closet' && gate && <ShipBar onShip={startShipping} />}
    >
      <ViewSwitch
        options={VIEWS}
        value={view}
        onChange={(next) => navigation.setParams({ view: next })}
      />
      {view === 'favorites' ? <FavoritesGrid /> : <Loaded query={query}>{renderCloset}</Loaded>}
      {editing && <EntrySheet entry={editing} onClose={() => setEditingId(null)} />}
      <ShipSheet
        pieces={piecesToShip}
        onClose={() => setPiecesToShip(null)}
        onShipped={showShipment}
      />
    </MemberTab>
  );
}
