import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { LiveTranscript } from "./LiveTranscript";

function scrollTranscript({ offset, contentHeight }) {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: contentHeight },
      layoutMeasurement: { width: 390, height: 400 },
    },
  });
}

function queryNewestButton() {
  return screen.queryByRole("button", { name: "Go to the newest line" });
}

beforeEach(() => {
  render(<LiveTranscript hasOriginal />);
  scrollTranscript({ offset: 600, contentHeight: 1000 });
});

it("stops following when the user scrolls up", () => {
  scrollTranscript({ offset: 500, contentHeight: 1000 });

  expect(queryNewestButton()).toBeOnTheScreen();
});

it("keeps following when a change of layout lowers the offset", () => {
  scrollTranscript({ offset: 500, contentHeight: 1400 });

  expect(queryNewestButton()).not.toBeOnTheScreen();
});
