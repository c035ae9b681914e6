import {
  withRegisteredContact,
  withSignedInContact,
} from '@tidecall/app/src/models/form/contact-correction';
import {
  newForm,
  withGroup,
  withPanelChoices,
  withSetting,
  withSpecies,
  withSpeciesHint,
  withStatus,
} from '@tidecall/app/src/models/form/form-changes';
import { reportFormSchema } from '@tidecall/app/src/models/form/report-form-schema';
import { getUnresolvedProblems, toSubmission } from '@tidecall/app/src/models/form/to-submission';
import { STATUSES } from '@tidecall/core/reports/vocabulary';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { keptPhoto, sampleForm } from '../support/sample-forms';

const now = new Date();
const context = { id: randomUUID(), refCode: 'J67PZ5N2', revision: 1, now };
const photos = [keptPhoto({ files: { kept: new Map() } })];
const hookedTurtle = sampleForm({ status: 'entangled', group: 'turtle', gear: 'hook', photos });

describe('the stored form', () => {
  it('reads back as it was written', () => {
    const form = {
      ...hookedTurtle,
      count: '１２x',
      speciesHint: 'unlisted',
      isSettingImplied: true,
    };
    expect(v.parse(reportFormSchema, JSON.parse(JSON.stringify(form)))).toEqual(form);
  });

  it('gets defaults for the fields that release 1.0.0 did not store', () => {
    const json = JSON.stringify(hookedTurtle, (key, value) =>
      ['speciesHint', 'timeEstimated'].includes(key) ? undefined : value,
    );
    expect(v.parse(reportFormSchema, JSON.parse(json))).toEqual(hookedTurtle);
  });
});

describe('gear', () => {
  it('is sent for an entangled turtle', () => {
    expect(toSubmission(hookedTurtle, context).submission.gear).toBe('hook');
  });

  it.each([
    ['status', withStatus(hookedTurtle, 'dead')],
    ['group', withGroup(hookedTurtle, 'cetacean')],
  ])('is not sent once a change of %s has hidden the question', (_, form) => {
    expect(toSubmission(form, context).submission.gear).toBeNull();
  });
});

describe('a species hint', () => {
  const whale = withSpeciesHint(sampleForm({ group: null, speciesId: 'kogia-sima' }), 'whale');

  it('replaces the species, and is sent', () => {
    expect(toSubmission(whale, context).submission).toMatchObject({
      group: 'cetacean',
      speciesId: null,
      speciesHint: 'whale',
    });
  });

  it.each([
    ['a species', withSpecies(whale, { id: 'kogia-sima', group: 'cetacean' })],
    ['"Not sure"', withSpecies(whale, null)],
    ['another group', withGroup(whale, 'turtle')],
  ])('is cleared by choosing %s', (_, form) => {
    expect(form.speciesHint).toBeNull();
  });
});

describe('a change of status', () => {
  it('keeps "On shore" from Live stranded to Dead', () => {
    expect(withStatus(newForm('live_stranded', now), 'dead').setting).toBe('shore');
  });

  it('moves an implied setting to the one that the new status implies', () => {
    expect(withStatus(newForm('sighting', now), 'live_stranded').setting).toBe('shore');
  });

  it('changes nothing else in a form whose setting was chosen', () => {
    const form = withSetting(hookedTurtle, 'sea');
    const property = fc.property(
      fc.array(fc.constantFrom(...STATUSES), { minLength: 1 }),
      (statuses) => {
        expect(statuses.reduce(withStatus, form)).toEqual({ ...form, status: statuses.at(-1) });
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('the problems of a failed Submit', () => {
  const form = sampleForm({ status: 'injured', contactPhone: '', activity: null });
  const failed = { form, problems: toSubmission(form, context).problems };

  it('clear when a change to a sighting makes their fields optional', () => {
    const problems = getUnresolvedProblems(failed, withStatus(form, 'sighting'), context);
    expect(Object.keys(problems)).toEqual(['activity']);
  });

  it('stay after a change to another incident', () => {
    expect(getUnresolvedProblems(failed, withStatus(form, 'dead'), context)).toEqual(
      failed.problems,
    );
  });

  it('clear when their own field changes', () => {
    expect(
      getUnresolvedProblems(failed, { ...form, contactPhone: '9' }, context),
    ).not.toHaveProperty('contactPhone');
  });

  it('stay, if only the server can find them, while other fields change', () => {
    const refused = { form: sampleForm(), problems: { speciesId: 'unknown_species' } };
    expect(
      getUnresolvedProblems(refused, { ...refused.form, notes: 'Two calves' }, context),
    ).toEqual(refused.problems);
  });
});

describe('resuming an earlier draft from the panel', () => {
  it('takes the new status and keeps the rest', () => {
    expect(withPanelChoices(hookedTurtle, newForm('dead', now))).toEqual({
      ...hookedTurtle,
      status: 'dead',
    });
  });

  it('takes what was chosen on the panel', () => {
    const panel = withGroup(withSetting(newForm('dead', now), 'shore'), 'cetacean');
    expect(withPanelChoices(hookedTurtle, panel)).toMatchObject({
      setting: 'shore',
      group: 'cetacean',
      photos,
    });
  });
});

describe('the contact of a report that waits for an account', () => {
  const account = { authId: '+85291234567', displayName: 'Mei Chan', phone: '+85291234567' };

  it.each([
    ['9123 4576', '+85291234567'],
    ['6888 1234', '+85291234567'],
    ['９１２３-４５６７', '９１２３-４５６７'],
    ['', ''],
  ])('on registering, phone "%s" becomes "%s"', (contactPhone, expected) => {
    expect(withRegisteredContact(sampleForm({ contactPhone }), account).contactPhone).toBe(
      expected,
    );
  });

  it('takes a name corrected while registering', () => {
    expect(withRegisteredContact(sampleForm({ contactName: 'Mie' }), account).contactName).toBe(
      'Mei Chan',
    );
  });

  it.each([
    ['9123 4576', '+85291234567'],
    ['6888 1234', '6888 1234'],
    ['', ''],
  ])('on signing in, phone "%s" becomes "%s"', (contactPhone, expected) => {
    expect(withSignedInContact(sampleForm({ contactPhone }), account).contactPhone).toBe(expected);
  });
});
