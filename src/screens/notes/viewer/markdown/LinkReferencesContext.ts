import { createContext } from 'react';
import type { LinkReferences } from '../../../../domain/markdown/rows';

/** The link definitions of the open note, which any of its rows may refer to. */
export const LinkReferencesContext = createContext<LinkReferences>(undefined);
