import type { Feature } from '../../feature';
import { defineExportJob } from '../exports';
import { writeBook } from './write-book';

export const bookFeature: Feature = { jobs: [defineExportJob('pdf', writeBook)] };
