import { buildSession } from "../../test/sessionFactories";
import { groupSessionsByDay } from "./groupSessionsByDay";

it("starts a group at local midnight", () => {
  const startTimes = ["2027-01-05T09:00", "2027-01-05T00:01", "2027-01-04T23:59"];

  const items = groupSessionsByDay(startTimes.map((startedAt) => buildSession({ startedAt })));

  expect(items).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});
