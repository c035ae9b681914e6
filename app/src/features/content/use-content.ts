import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import type { Content } from '@tidecall/core/content/schemas';
import { create } from 'zustand';

/** Starts as the bundled copy, so a hotline and tips never wait for the database or the network. */
export const useContent = create<Content>(() => BUNDLED_CONTENT);
