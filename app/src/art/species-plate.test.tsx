import { render, screen } from '@testing-library/react-native';
import { ClipPath, LinearGradient, RadialGradient } from 'react-native-svg';

import { SpeciesPlate } from './species-plate';

const porpoise = { speciesId: 'neophocaena-phocaenoides', group: 'cetacean', width: 240 } as const;

describe('SpeciesPlate', () => {
  it('is an image to screen readers when it has a label', () => {
    render(<SpeciesPlate {...porpoise} label="Finless porpoise" />);

    expect(screen.getByRole('img', { name: 'Finless porpoise' })).toHaveStyle({
      width: 240,
      height: 120,
    });
  });

  it('is hidden from them when it has none', () => {
    render(<SpeciesPlate {...porpoise} />);

    expect(screen.root).toHaveProp('aria-hidden', true);
  });

  it('shares no gradient or clip id with another copy of itself', () => {
    render(
      <>
        <SpeciesPlate {...porpoise} />
        <SpeciesPlate {...porpoise} />
      </>,
    );

    const ids = [ClipPath, LinearGradient, RadialGradient]
      .flatMap((type) => screen.UNSAFE_getAllByType(type))
      .map((definition) => definition.props.id);
    expect(new Set(ids).size).toBe(ids.length);
  });
});
