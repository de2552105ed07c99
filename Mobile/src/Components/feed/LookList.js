import { useNavigation } from '@react-navigation/native';
import { useMayPost } from '../../hooks/data/useFeed';
import { PagedList } from '../layout/PagedList';
import { EmptyState } from '../status/EmptyState';
import { LookCard } from './LookCard';
import { MembersOnly } from './MembersOnly';

/** @param list from `useLooks` */
export function LookList({ list, emptyMessage, ...pagedList }) {
  const navigation = useNavigation();
  const mayPost = useMayPost();

  if (list.error?.status === 403) return <MembersOnly error={list.error} />;

  const whenEmpty = mayPost
    ? { action: 'Post a Look', onPress: () => navigation.navigate('NewLook') }
    : { action: 'Look again', onPress: list.refetch };
  return (
    <PagedList
      list={list}
      renderRow={(look) => <LookCard look={look} />}
      empty={<EmptyState icon="image-multiple-outline" message={emptyMessage} {...whenEmpty} />}
      {...pagedList}
    />
  );
}
