import {
  act,
  screen,
  waitForElementToBeRemoved,
} from "@testing-library/react-native";
import { createNetworkError, mockRoute } from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { queryClient } from "../../api/query-client";
import { WeatherLine } from "./WeatherLine";

const SUMMARY = "Wind 280° 15 kt";

it.each([
  ["there is no observation", async () => ({ observation: null })],
  ["the request fails", () => Promise.reject(createNetworkError())],
])("hides the line once %s", async (_description, sendResponse) => {
  const getWeather = mockRoute("GET /airports/KDEN/weather", {
    observation: { summary: SUMMARY },
  });
  renderWithProviders(<WeatherLine icao="KDEN" />);
  await screen.findByText(SUMMARY);

  getWeather.mockImplementation(sendResponse);
  act(() => void queryClient.invalidateQueries());

  await waitForElementToBeRemoved(() => screen.queryByText(SUMMARY));
});
