import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaginatedList } from '@/components/PaginatedList';
import { Spinner } from '@/components/ui/Spinner';
import { StateView } from '@/components/ui/StateView';
import { FollowableBrandRow } from '@/features/brands/BrandRow';
import { CollabTile, CollabTileSkeleton } from '@/features/collabs/CollabTile';
import { UserRow } from '@/features/follows/UserRow';
import { ListingGrid } from '@/features/market/ListingGrid';
import { PostGrid } from '@/features/posts/PostGrid';
import {
  useBrandSearchList,
  useCollabSearchList,
  useListingSearchList,
  usePostSearchList,
  useUserSearchList,
} from '@/features/search/queries';
import type { CursorList } from '@/query/useCursorList';
import { spacing } from '@/theme/tokens';

interface ResultsProps {
  /** Also the list's key, so that new results start at the top. */
  query: string;
  /** Defers "No results" while the next keystroke may still complete the query. */
  isTyping: boolean;
}

export function CollabResults(props: ResultsProps): ReactElement {
  const list = useCollabSearchList(props.query);
  return (
    <PaginatedList
      key={props.query}
      list={list}
      layout="grid"
      header={<View style={styles.gridSpacer} />}
      renderItem={(collab) => <CollabTile collab={collab} isInGrid />}
      skeleton={<CollabTileSkeleton isInGrid />}
      empty={<NoResultsView type="collabs" list={list} {...props} />}
    />
  );
}

export function BrandResults(props: ResultsProps): ReactElement {
  const list = useBrandSearchList(props.query);
  return (
    <PaginatedList
      key={props.query}
      list={list}
      renderItem={(brand) => <FollowableBrandRow brand={brand} />}
      empty={<NoResultsView type="brands" list={list} {...props} />}
    />
  );
}

export function PostResults(props: ResultsProps): ReactElement {
  const list = usePostSearchList(props.query);
  return (
    <PostGrid
      key={props.query}
      list={list}
      header={<View style={styles.gridSpacer} />}
      empty={<NoResultsView type="posts" list={list} {...props} />}
    />
  );
}

export function ListingResults(props: ResultsProps): ReactElement {
  const list = useListingSearchList(props.query);
  return (
    <ListingGrid
      key={props.query}
      list={list}
      header={<View style={styles.gridSpacer} />}
      empty={<NoResultsView type="listings" list={list} {...props} />}
    />
  );
}

export function UserResults(props: ResultsProps): ReactElement {
  const list = useUserSearchList(props.query);
  return (
    <PaginatedList
      key={props.query}
      list={list}
      renderItem={(user) => <UserRow user={user} />}
      empty={<NoResultsView type="users" list={list} {...props} />}
    />
  );
}

interface NoResultsViewProps extends ResultsProps {
  type: 'collabs' | 'brands' | 'posts' | 'listings' | 'users';
  list: CursorList<unknown, unknown>;
}

function NoResultsView({ type, list, query, isTyping }: NoResultsViewProps): ReactElement {
  const { t } = useTranslation('search');
  if (isTyping || list.query.isPlaceholderData) return <Spinner style={styles.status} />;
  return (
    <View style={styles.status}>
      <StateView
        kind="empty"
        icon={SearchX}
        title={t(`noResults.${type}.title`, { query })}
        message={t(`noResults.${type}.message`)}
        isCompact
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gridSpacer: { height: spacing.md },
  // Near the top, where the keyboard does not cover it.
  status: { paddingTop: spacing.xxl },
});
