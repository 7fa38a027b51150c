import { Platform } from 'react-native';
import { z } from 'zod';

// The page's security policy forbids generated code, and Firefox reports even zod's probe for it as an error.
z.config({ jitless: Platform.OS === 'web' });
