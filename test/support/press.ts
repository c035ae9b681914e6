import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/**
 * Waits for each control in turn, by its label or its text, and presses it. A query by role
 * computes the name of every element, which is much slower on a whole app.
 */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    const control = await waitFor(
      () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1),
    );
    await act(async () => fireEvent.press(control));
  }
}
