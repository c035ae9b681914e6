import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registrationOf } from '../queue/world';
import { createFakeDevice } from '../support/fake-device';
import { httpAnswer } from '../support/model-adapter';
import { pressControls } from '../support/press';
import { renderApp } from '../support/render-app';
import { sampleForm } from '../support/sample-forms';
import { createSignedInApp } from '../support/signed-in-app';

test('Cancel stops an account deletion that waits on a slow link', async () => {
  const { device } = await createSignedInApp('mei');
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  const httpAdapter = (request) => released.then(() => device.httpAdapter(request));
  const { engine } = await renderApp('/profile', { ...device, httpAdapter });
  const deleteAccount = jest.spyOn(engine.session, 'deleteAccount');

  await pressControls('Delete account and data', 'Delete for good', 'Cancel');
  releaseRequests();
  expect(await act(() => deleteAccount.mock.results[0].value)).toBe('cancelled');
});

describe('a deletion whose session ends before it is sent', () => {
  async function failDeletion() {
    const app = await createSignedInApp('mei');
    const { id: userId } = app.engine.session.getState().user;
    function httpAdapter(request) {
      if (request.method === 'delete') app.model.endSignIns(userId);
      return app.device.httpAdapter(request);
    }
    const { engine } = await renderApp('/profile', { ...app.device, httpAdapter });
    await pressControls('Delete account and data', 'Delete for good');
    await screen.findByText(/If it is yours/);
    return engine;
  }

  test('shows a toast as well as the notice', async () => {
    await failDeletion();
    await waitFor(() =>
      expect(screen.getAllByText('The account may not have been deleted')).toHaveLength(2),
    );
  });

  test('shows no notice to the next person who signs in', async () => {
    const { session } = await failDeletion();
    await act(() => session.register(registrationOf('kit')));
    expect(screen.queryByText(/If it is yours/)).toBeNull();
  });
});

test('a phone whose session a reset had ended learns at launch that the account is deleted', async () => {
  const { engine, model, renderPath } = await createSignedInApp('mei');
  const { email: login } = await engine.session.register(registrationOf('kit'));
  model.forgotPassword({ login });
  const code = model.inspect.resetCodeOf(login);
  const { accessToken } = model.resetPassword({ login, code, password: 'a new password' });
  await expect(engine.session.refreshProfile()).rejects.toThrow('not_signed_in');
  model.deleteAccount(accessToken);

  await renderPath('/sign-in');
  expect(await screen.findByText('Erase them from this phone')).toBeOnTheScreen();
});

test("a reviewer's sign-out deletes their exports", async () => {
  const { device, renderPath } = await createSignedInApp('rosa');
  await renderPath('/profile');
  await device.sharing.shareFile({ uri: '/export/reports.csv' }, 'reports', 'csv');
  await pressControls('Sign out', 'Yes, sign out');
  await waitFor(() => expect(device.sharing.phone.sharedFiles).toEqual([]));
});

test('editing the name sends only the name', async () => {
  const { getRequestBodies, renderPath } = await createSignedInApp('mei');
  await renderPath('/profile');
  await pressControls('Edit details');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mei Ling');
  await pressControls('Save');
  await waitFor(() => expect(getRequestBodies('put /me')).toEqual([{ displayName: 'Mei Ling' }]));
});

test('a field that is restored before any request is not sent', async () => {
  const { getRequestBodies, renderPath } = await createSignedInApp('mei');
  await renderPath('/profile');
  await pressControls('Edit details');
  for (const text of ['Mei Cha', 'Mei Chan'])
    fireEvent.changeText(screen.getByLabelText('Name'), text);
  await pressControls('Save');
  await waitFor(() => expect(getRequestBodies('put /me')).toEqual([{}]));
});

test('restoring a field undoes a change whose response was lost', async () => {
  const { engine, link, renderPath } = await createSignedInApp('mei');
  await renderPath('/profile');
  await pressControls('Edit details');
  link.dropResponseForRoute = 'put /me';
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mie Chna');
  await pressControls('Save');
  await screen.findByText(/Can’t reach Tidecall/);

  link.dropResponseForRoute = '';
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mei Chan');
  await pressControls('Save');
  await screen.findByText('Details saved');
  expect(await engine.api.getProfile()).toMatchObject({ displayName: 'Mei Chan' });
});

test('a change to the profile updates an open form’s other fields, and keeps what is typed', async () => {
  const { engine, renderPath } = await createSignedInApp('mei');
  await renderPath('/profile');
  await pressControls('Edit details');
  fireEvent.changeText(screen.getByLabelText('Phone'), '6123');
  await act(() => engine.session.updateProfile({ displayName: 'Mei Ling' }));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mei Ling');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('6123');
});

test('a signed-out Submit assumes no login, and warns before a second account', async () => {
  const { engine, renderPath } = await createSignedInApp('mei');
  await engine.session.signOut();
  const identity = engine.reports.newIdentity();
  await engine.reports.submit(identity, sampleForm({ contactPhone: '9123 4567' }));
  await renderPath(`/sign-in?reportId=${identity.id}`);
  expect(await screen.findByLabelText('E-mail or phone')).toHaveDisplayValue('');
  await pressControls('Create an account');
  await screen.findByText(/A second account won’t have your earlier reports/);
});

test('a refused request for a reset code gives the true wait', async () => {
  const error = { code: 'rate_limited', message: '' };
  const httpAdapter = async (request) =>
    httpAnswer(request, 429, { error }, { 'retry-after': '3421' });
  await renderApp('/reset-password?login=mei@example.org', createFakeDevice({ httpAdapter }));
  await pressControls('Get a code');
  await screen.findByText('Too many tries. Try again in 58 minutes.');
});
