import { FlashList } from "@shopify/flash-list";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../audio/useAnnouncement";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { ListSkeleton } from "../ui/ListSkeleton";
import { spacing } from "../ui/theme";
import { showErrorToast } from "../ui/toast";
import { groupSessionsByDay } from "./groupSessionsByDay";
import { useSessionList } from "./sessionQueries";
import { SessionRow } from "./SessionRow";
import type { Session } from "./types";

type Props = { search: string; onOpenActions: (session: Session) => void };

export function SessionList({ search, onOpenActions }: Props): ReactNode {
  const { t } = useTranslation();
  const listQuery = useSessionList(search);
  const hasNoMatches = search !== "" && listQuery.data?.length === 0;
  useAnnouncement(hasNoMatches ? t("history.noMatchesTitle") : null);

  if (listQuery.isPending) return <ListSkeleton />;
  if (listQuery.isLoadingError) return <ErrorState error={listQuery.error} onRetry={listQuery.refetch} />;
  if (hasNoMatches) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t("history.noMatchesTitle")}
        description={t("history.noMatchesDescription")}
      />
    );
  }
  if (listQuery.data.length === 0) {
    return (
      <EmptyState
        icon={BookmarkSimpleIcon}
        title={t("history.emptyTitle")}
        description={t("history.emptyDescription")}
      />
    );
  }

  function loadNextPage(): void {
    if (listQuery.hasNextPage && !listQuery.isFetching)
      listQuery.fetchNextPage({ throwOnError: true }).catch(showErrorToast);
  }

  const loadMoreButton = (
    <Button
      label={t("history.loadMore")}
      tone="primarySoft"
      variant="text"
      isWorking={listQuery.isFetchingNextPage}
      onPress={loadNextPage}
    />
  );

  return (
    <FlashList
      key={search}
      data={groupSessionsByDay(listQuery.data)}
      keyExtractor={(item) => item.session.id}
      renderItem={({ item }) => <SessionRow {...item} onOpenActions={() => onOpenActions(item.session)} />}
      onEndReached={loadNextPage}
      ListFooterComponent={listQuery.hasNextPage ? loadMoreButton : null}
      // By default a session added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
