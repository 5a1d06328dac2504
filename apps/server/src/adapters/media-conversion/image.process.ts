import sharp from 'sharp';
import { serveRequests } from '../../child-process';
import { createImageVariants } from './create-image-variants';

sharp.cache(false);
serveRequests(createImageVariants);
