import { resolveLinkPath } from '../companion/navigation/resolve-link-path';

export const redirectSystemPath = ({ path }: { path: string }) => resolveLinkPath(path);
