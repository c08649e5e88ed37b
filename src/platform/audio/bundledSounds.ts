export const BUNDLED_SOUNDS: Record<'chime' | 'silence', number> = {
  chime: require('../../../assets/sounds/chime.m4a'),
  silence: require('../../../assets/sounds/silence.m4a'),
};
