import { renderHook } from "@testing-library/react-native";
import { useNextPageLoader } from "./useNextPageLoader";

const fetchNextPage = jest.fn();

function createQuery({ isRefetching }) {
  return {
    hasNextPage: true,
    isFetching: isRefetching,
    isRefetching,
    isFetchNextPageError: false,
    fetchNextPage,
  };
}

function renderDuringRefetch() {
  return renderHook(useNextPageLoader, {
    initialProps: createQuery({ isRefetching: true }),
  });
}

it("does not cancel a refetch to load the next page", () => {
  const { result } = renderDuringRefetch();

  result.current();

  expect(fetchNextPage).not.toHaveBeenCalled();
});

it("loads a page that was requested during a refetch when it ends", () => {
  const { result, rerender } = renderDuringRefetch();
  result.current();

  rerender(createQuery({ isRefetching: false }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
