import { act, screen, userEvent } from '@testing-library/react-native';
import { registrationOf } from '../queue/world';
import { createFakeModel } from '../fake-api/fake-model';
import { createFakeDevice } from '../support/fake-device';
import { modelAdapter } from '../support/model-adapter';
import { renderApp } from '../support/render-app';

const getTabNames = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

async function signInAs(name: string, role: 'reporter' | 'reviewer') {
  const model = createFakeModel();
  const registration = registrationOf(name);
  const { user } = model.register(registration);
  if (role === 'reviewer') model.grantReviewer(user.id);
  const { engine } = await renderApp(
    '/sign-in',
    createFakeDevice({ httpAdapter: modelAdapter(model) }),
  );
  await userEvent.paste(screen.getByLabelText('E-mail or phone'), user.authId);
  await userEvent.paste(screen.getByLabelText('Password'), registration.password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findAllByRole('tab');
  return { model, engine };
}

test('only a reviewer has the Review tab', async () => {
  const { engine } = await signInAs('rosa', 'reviewer');
  expect(getTabNames()).toEqual(['Report', 'Guide', 'Safety', 'My Reports', 'Review', 'Profile']);
  await act(() => engine.session.signOut());
  expect(getTabNames()).toEqual(['Report', 'Guide', 'Safety', 'My Reports', 'Profile']);
});

test('an ended sign-in returns to the sign-in screen, but not over Start', async () => {
  const { model, engine } = await signInAs('mei', 'reporter');
  model.endSignIns(engine.session.getState().user.id);
  await act(() => expect(engine.session.refreshProfile()).rejects.toThrow('not_signed_in'));
  expect(screen.queryByLabelText('Password')).toBeNull();

  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  expect(await screen.findByLabelText('E-mail or phone')).toHaveDisplayValue('mei@example.org');
});
