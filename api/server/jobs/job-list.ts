import { tidyPhotosJob } from '../photos/tidy-photos';

/** Names are stored with waiting jobs, so a name must not change between releases. */
export const JOBS = [tidyPhotosJob];
