import { createHttpClient } from '../../demo/httpClient';

export const devApi = createHttpClient('/api');
