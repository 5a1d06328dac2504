import sharp from 'sharp';
import { serveRequests } from '../../child-process';
import { createImageVariants } from './create-image-variants';

sharp.cache(false);
// Images run in parallel, so more threads per image would only add memory.
sharp.concurrency(1);
serveRequests(createImageVariants);
