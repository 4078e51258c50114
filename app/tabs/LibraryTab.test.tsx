import { screen } from "@testing-library/react-native";

import { createPhone, tap } from "@/test/helpers/app";

async function startReordering() {
  const phone = createPhone();
  for (const name of ["Coast", "Design", "Weekend"]) phone.library.addFeed({ name });
  await phone.launch();
  await tap("Library");
  await tap("Reorder feeds");
}

test("a feed that is moved up is listed earlier", async () => {
  await startReordering();

  await tap("Move Weekend up");
  await tap("Done");

  const names = screen.getAllByText(/^(Home|Coast|Design|Weekend)$/);
  expect(names.map((name) => name.props.children)).toEqual(["Home", "Coast", "Weekend", "Design"]);
});

test("no feed can be moved above Home", async () => {
  await startReordering();

  expect(screen.getByLabelText("Move Coast up")).toBeDisabled();
});
