import { serveRequests } from '../../child-process';
import { typesetBook } from './typeset-book';

serveRequests(typesetBook);
