import { removeTemporaryDirectories } from '../../dev/node/temporaryDirectories';

afterAll(removeTemporaryDirectories);
