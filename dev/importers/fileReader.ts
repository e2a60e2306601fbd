import type {Imported} from './imported';
import type {ByteFeed, XmlReader} from './xml';

/** The GPX files beside an export, by file name. */
export type RouteFiles = ReadonlyMap<string, ByteFeed>;

/** Reads one kind of document. */
export interface FileReader extends XmlReader {
  finish(routeFiles: RouteFiles): Imported | Promise<Imported>;
}
