import { screen } from "@testing-library/react-native";
import { mockListLayout } from "../../../test/support/mock-list-layout";
import { renderWithProviders } from "../../../test/support/render";
import { Text } from "../ui";
import { PagedList } from "./PagedList";

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 70 } } };

function createList(items) {
  return (
    <PagedList
      query={{ refetch: jest.fn() }}
      items={items}
      layout="cards"
      renderItem={({ item }) => <Text>{item}</Text>}
      keyExtractor={(item) => item}
    />
  );
}

function findLayoutHandler(index) {
  return screen.root.find(
    (node) => node.type === "View" && node.props.index === index,
  ).props.onLayout;
}

it.each([
  ["its item was removed", ["A", "B"]],
  ["its item moved up", ["B", "C"]],
  ["the list was emptied", []],
])("ignores a row's layout event that arrives after %s", (_change, items) => {
  jest.useFakeTimers();
  mockListLayout();
  renderWithProviders(createList(["A", "B", "C"]));
  const reportLayout = findLayoutHandler(2);

  screen.rerender(createList(items));

  expect(() => reportLayout(LAYOUT_EVENT)).not.toThrow();
});
