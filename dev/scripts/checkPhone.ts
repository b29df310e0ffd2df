import { removeTemporaryDirectories } from '../node/temporaryDirectories';
import { checkAndroidProject } from './phoneChecks/checkAndroidProject';
import { checkBundles } from './phoneChecks/checkBundles';
import { checkIosProject } from './phoneChecks/checkIosProject';
import { generateNativeProjects } from './phoneChecks/generateNativeProjects';

async function checkPhone(): Promise<void> {
  try {
    const projectDirectory = generateNativeProjects();
    checkIosProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
    checkBundles();
  } finally {
    removeTemporaryDirectories();
  }
}

void checkPhone();
