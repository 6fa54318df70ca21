import { FlatList } from "react-native";
import { useContentStyle } from "../../hooks/useContentStyle";
import { LoadingState } from "./LoadingState";
import { Notice } from "./Notice";

/** A screen's FlatList, which loads the next page of the infinite `query` at its end. */
export const PagedList = ({ query, ...listProps }) => {
  const contentStyle = useContentStyle();
  const { hasNextPage, isFetchNextPageError } = query;
  // Cancelling a running refetch would leave the loaded pages stale.
  const loadNextPage = () => query.fetchNextPage({ cancelRefetch: false });

  const footer = isFetchNextPageError ? (
    <Notice
      tone="error"
      message="Couldn’t load more."
      actionLabel="Try again"
      onAction={loadNextPage}
    />
  ) : (
    <LoadingState />
  );

  return (
    <FlatList
      ListFooterComponent={hasNextPage ? footer : null}
      onEndReached={hasNextPage && !isFetchNextPageError ? loadNextPage : null}
      contentContainerStyle={contentStyle}
      {...listProps}
    />
  );
};
