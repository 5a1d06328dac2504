import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createJpeg } from '../../test/create-jpeg';
import { listCases } from '../../test/list-cases';
import { listMediaFixtures } from '../../test/media-fixtures';
import { calendarDateSchema, formatPartialDate } from '../dates';
import { readPhotoMetadata } from '.';

const fixtures = listMediaFixtures();
const clock = { now: () => Date.UTC(2027, 0, 8) };
const DateTimeOriginal = '2020:03:14 10:30:00';

function readDateText(tags, fileName = 'photo.jpg') {
  const metadata = readPhotoMetadata(createJpeg(tags), fileName, clock);
  return metadata.date === null ? 'none' : formatPartialDate(metadata, 'en-GB');
}

describe('fixtures', () => {
  test.each(fixtures)('reads $fileName', ({ bytes, fileName, expected }) => {
    const keys = ['date', 'datePrecision', 'caption', 'latitude', 'longitude'];
    expect(readPhotoMetadata(bytes, fileName)).toEqual(
      Object.fromEntries(keys.map((key) => [key, expected[key] ?? null])),
    );
  });

  test('returns storable values for damaged files with arbitrary names', () => {
    const edits = fc.array(fc.tuple(fc.nat(600), fc.nat(255)));
    const fileNames = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(fc.constantFrom(...fixtures), edits, fileNames, (fixture, changes, fileName) => {
        const bytes = fixture.bytes.slice();
        for (const [offset, value] of changes) bytes[offset] = value;
        const { date, latitude, caption } = readPhotoMetadata(bytes, fileName);
        expect(calendarDateSchema.nullable().parse(date)).toBe(date);
        expect(Math.abs(latitude ?? 0)).toBeLessThanOrEqual(90);
        expect(caption ?? '').not.toContain('\0');
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe('dates', () => {
  test.each(
    listCases({
      '14 March 2021': `IMG_20210314_184207.jpg | PXL_20210314_184207123.MP.jpg | 20210314_184207.jpg
        | IMG20210314184207.jpg | 2021-03-14 18.42.07.jpg | photo_2021-03-14_18-42-07.jpg
        | signal-2021-03-14-184207.jpeg | PHOTO-2021-03-14-18-42-07.jpg | 14.03.2021.jpg
        | Screenshot_20210314-184207.png | party 3-14-2021.jpg | Photo Mar 14 2021, 6 42 07 PM.jpg
        | Boda 14 de marzo de 2021.jpg | 14Mar2021.jpg | 1999/2021.3.14.jpg`,
      'June 1968': `June 1968.jpg | wedding_jun_1968_02.tif | 1968-06 wedding.jpg | 1968-06-00.jpg
        | 1968_06_wedding.jpg | boda junio de 1968.jpg`,
      1968: `1968.jpg | Wedding (1968).jpg | wedding1968.jpg | 1968_01.jpg | 03 1968.jpg
        | 3-4-1968.jpg | Aunt May 1968.jpg | Viña del Mar 1968.jpg | Scan 1968 wedding.jpg
        | IMG_2041 wedding 1968.jpg | Rosa c1968.jpg | Xmas1968.jpg`,
      1998: 'Scandinavia 1998.jpg | Tuscany 1998.jpg',
      '1970s': '1970s beach.jpg',
      none: `IMG_1968.JPG | IMG_1968 (1).jpg | IMG_E1968.jpg | IMG_1968 beach.jpg | DSC01968.JPG
        | PICT1968 beach.jpg | SAM_1968.JPG | Scan 1968 copy.jpg
        | DSCN1968.jpg | _DSC1968.jpg | 100_1968.jpg | P1011968.jpg | scan1968.jpg | image (1968).png
        | FB_IMG_1601011234567.jpg | 19420312_10154321987654321_123456789_n.jpg | wall 1920x1080.png
        | 0A1B2C3D-1968-4ABC-8DEF-0123456789AB.jpeg | Rosa 1944-2019.jpg | 2021-02-30.jpg | 2085.jpg
        | Scan 2021-03-14.jpg | Scan_20210314.jpg | CamScanner 03-14-2021 10.30.jpg | Scans 2021.jpg
        | Adobe Scan Mar 14, 2021.jpg | Escaneo 2021-03-14.jpg | img20210314_10301234.jpg
        | IMG_20210314_0001.jpg | CCI20210314.jpg | 2021_03_14 10_30 Office Lens.jpg`,
    }),
  )('reads file name %j as %s', (fileName, expected) => {
    expect(readDateText({}, fileName)).toBe(expected);
  });

  test.each([
    { Make: 'Canon', Model: 'CanoScan LiDE 400' },
    { Make: 'Canon', Model: 'MG3600 series' },
    { Make: 'HP', Model: 'ENVY 5000' },
    { Make: 'Brother', Model: 'MFC-L2710DW' },
    { Make: 'EPSON', Model: 'FF-680W' },
    { Make: 'Nikon', Model: 'LS-5000' },
    { Make: 'FUJI PHOTO FILM CO., LTD.', Model: 'SP-3000' },
    { Software: 'VueScan 9' },
    { Make: 'Apple', Model: 'iPhone 12', Software: 'Photomyne', ExposureTime: [1, 60] },
  ])('ignores the date of scanner %j', (device) => {
    expect(readDateText({ ...device, DateTimeOriginal }, '2020-03-14_001.jpg')).toBe('none');
  });

  test.each([
    { Make: 'Canon', Model: 'Canon EOS 5D' },
    { Make: 'FUJIFILM', Model: 'X100V' },
    { Make: 'OLYMPUS', Model: 'SP500UZ' },
    { Make: 'Hewlett-Packard', Model: 'Photosmart R707', ExposureTime: [1, 60] },
  ])('prefers the date of camera %j to the file name', (device) => {
    expect(readDateText({ ...device, DateTimeOriginal }, '2021-01-02.jpg')).toBe('14 March 2020');
  });

  test.each([
    '1969:12:31 19:04:51',
    '1970:01:01 02:13:09',
    '1970:01:03 14:22:10',
    '1970:11:20 08:00:41',
    '1980:01:01 09:12:10',
    '1980:02:17 23:59:00',
    '1904:01:02 10:11:12',
  ])('ignores the unset clock %s, in tags and in names', (time) => {
    const date = time.slice(0, 10).replaceAll(':', '-');
    const xmp = `<photoshop:DateCreated>${date}</photoshop:DateCreated>`;
    for (const device of [{ Make: 'EPSON' }, { Make: 'Canon', ExposureTime: [1, 60] }, {}]) {
      const tags = { ...device, DateTimeOriginal: time };
      expect(readDateText(tags)).toBe('none');
      expect(readDateText({ ...tags, DateTimeDigitized: time, xmp }, `Photo ${date}.jpg`)).toBe(
        'none',
      );
      expect(readDateText(tags, 'Wedding 1968.jpg')).toBe('1968');
    }
    for (const fileName of [`Scan ${date}.jpg`, `${date}_001.jpg`, `IMG_${date}_101500.jpg`])
      expect(readDateText({}, fileName)).toBe('none');
  });

  test('tells a clock that ran unset for years from a correction', () => {
    const time = '1973:06:15 14:22:10';
    const scan = { Make: 'EPSON', DateTimeOriginal: time, DateTimeDigitized: time };
    expect(readDateText({ ...scan, DateTime: time })).toBe('none');
    expect(readDateText(scan)).toBe('none');
    expect(readDateText({ DateTimeOriginal: time }, 'Scan 12.jpg')).toBe('none');
    expect(readDateText({ DateTimeOriginal: time })).toBe('15 June 1973');
    expect(readDateText({ ...scan, DateTime: DateTimeOriginal })).toBe('15 June 1973');
  });

  test.each([
    [{ DateTimeOriginal: '1970:01:03 12:00:00' }],
    [{ DateTimeOriginal: '1970:01:03 14:22:10', DateTimeDigitized: DateTimeOriginal }],
    [{ xmp: '<photoshop:DateCreated>1970-01-03</photoshop:DateCreated>' }],
    [{}, '1970-01-03 baptism.jpg'],
  ])("keeps a person's date in an epoch's year: %j", (tags, fileName = 'photo.jpg') => {
    expect(readDateText({ Make: 'EPSON', ...tags }, fileName)).toBe('3 January 1970');
  });

  test('keeps the date that a person gave to a scan', () => {
    const scan = { Make: 'EPSON', DateTimeOriginal, DateTimeDigitized: DateTimeOriginal };
    expect(readDateText(scan, '1998 graduation.jpg')).toBe('1998');
    expect(readDateText({ ...scan, DateTimeOriginal: '1998:06:05 12:00:00' })).toBe('5 June 1998');
  });

  test.each([
    ['1968', '1968'],
    ['1968-06', 'June 1968'],
    ['1968-06-30T23:30:00-10:00', '30 June 1968'],
  ])('prefers the XMP date %s to the date of a scanner', (value, expected) => {
    const xmp = `<photoshop:DateCreated>${value}</photoshop:DateCreated>`;
    expect(readDateText({ Make: 'EPSON', DateTimeOriginal, xmp })).toBe(expected);
  });

  test.each([
    '    :  :     :  :  ',
    '1970:01:01 00:00:00',
    '2000:01:01 00:03:12',
    '2020:02:30 10:00:00',
    '2099:01:02 10:00:00',
  ])('falls back to the file name when DateTimeOriginal is %j', (value) => {
    expect(readDateText({ DateTimeOriginal: value }, 'Lima 2004.jpg')).toBe('2004');
  });
});

describe('captions', () => {
  const readCaption = (tags) => readPhotoMetadata(createJpeg(tags), 'photo.jpg').caption;

  test.each([
    '        ',
    'SONY DSC',
    'KONICA MINOLTA DIGITAL CAMERA',
    'KODAK Digital Still Camera',
    '<Digimax S500 / Kenox S500>',
    'Exif_JPEG_420',
    'DCIM\\100GOPRO\\GOPR0042.JPG',
    'IMG_0042',
    'default',
    'dav',
    'Processed with VSCO with a6 preset',
    'Created with GIMP',
    'X100V',
  ])('ignores the boilerplate %j', (ImageDescription) => {
    expect(readCaption({ ImageDescription, Model: 'X100V' })).toBeNull();
  });

  test.each(['Año nuevo', 'Dad’s first digital camera', 'Made with love', '1968', 'Dave', '❤️'])(
    'keeps the caption %j',
    (ImageDescription) => {
      expect(readCaption({ ImageDescription })).toBe(ImageDescription);
    },
  );

  test('reads the default language of an XMP title behind boilerplate', () => {
    const xmp = `<dc:title><rdf:Alt>
      <rdf:li xml:lang="fr">Mariage</rdf:li><rdf:li xml:lang="x-default">Boda</rdf:li>
    </rdf:Alt></dc:title>`;
    expect(readCaption({ ImageDescription: 'SONY DSC', xmp })).toBe('Boda');
  });
});

test('reads a position from XMP', () => {
  const xmp =
    '<exif:GPSLatitude>34,30.0S</exif:GPSLatitude><exif:GPSLongitude>0,0.0E</exif:GPSLongitude>';
  expect(readPhotoMetadata(createJpeg({ xmp }), '')).toMatchObject({
    latitude: -34.5,
    longitude: 0,
  });
});
