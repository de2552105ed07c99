import { counted } from '@clothing-rental/rules/text';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../Context/MessagesContext';
import { useChange } from '../../hooks/data/useServerData';
import { staffApi } from '../../services/api/staff';
import { RADIUS } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Strip } from '../controls/Chips';
import { Byline } from '../feed/Byline';
import { PostAction, removing } from '../feed/PostActions';
import { Card, Column, Row } from '../layout/Boxes';
import { PagedList } from '../layout/PagedList';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';
import { EmptyState } from '../status/EmptyState';
import { Pill } from '../status/Notes';

function ReportedLook({ look }) {
  const { confirm, showError } = useMessages();
  const restore = useChange(() => staffApi.moderate(look.id, 'visible'), {
    refreshes: ['staff', 'looks'],
    onSuccess: () => confirm('Look restored'),
    onError: showError,
  });

  return (
    <Card>
      <Byline post={look}>
        <Column>
          <Pill tone="danger" label={counted(look.reportCount, 'report')} />
        </Column>
      </Byline>
      <Strip label="Photos">
        {look.photoUrls.map((url, index) => (
          <Photo key={url} url={url} isPrivate label={`Photo ${index + 1}`} style={styles.photo} />
        ))}
      </Strip>
      {look.caption !== '' && <Text>{look.caption}</Text>}
      <Row>
        <PostAction {...removing(look)} buttonLabel="Remove" />
        <Button small grow label="Restore" isBusy={restore.isPending} onPress={restore.mutate} />
      </Row>
    </Card>
  );
}

export function ReportedLooks({ list, onSeeShipments }) {
  return (
    <PagedList
      list={list}
      renderRow={(look) => <ReportedLook key={look.id} look={look} />}
      empty={
        <EmptyState
          icon="flag-outline"
          message="No Look is waiting. One that three members report is hidden until you decide here."
          action="See shipments"
          onPress={onSeeShipments}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 200, borderRadius: RADIUS.control },
});
