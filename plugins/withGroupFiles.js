/**
 * withGroupFiles.js
 * Makes `.bingbong` files open the app, and puts it in an iPhone's share sheet for MP3s too.
 */

const { GUESSED_TYPES, MIME_TYPE } = require("./fileTypes");

const UTI = "app.groupsoundboard.bingbong";

// Android's `.*` stops at the first dot, so each dot earlier in a path needs its own.
const PATH_PATTERNS = [1, 2, 3, 4, 5].map(
  (dots) => `${".*\\\\.".repeat(dots)}bingbong`,
);

const viewFilter = (data) => ({
  action: "VIEW",
  category: ["DEFAULT"],
  data: [{ scheme: "content" }, ...data],
});

const intentFilters = [
  viewFilter([MIME_TYPE, ...GUESSED_TYPES].map((mimeType) => ({ mimeType }))),
  viewFilter([
    { host: "*", mimeType: "*/*" },
    ...PATH_PATTERNS.map((pathPattern) => ({ pathPattern })),
  ]),
];

const infoPlist = {
  UTExportedTypeDeclarations: [
    {
      UTTypeIdentifier: UTI,
      UTTypeDescription: "Group file",
      // Not an archive type, or the Files app would unpack it on a tap.
      UTTypeConformsTo: ["public.data", "public.content"],
      UTTypeTagSpecification: {
        "public.filename-extension": ["bingbong"],
        "public.mime-type": [MIME_TYPE],
      },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: "Group file",
      CFBundleTypeRole: "Viewer",
      LSHandlerRank: "Owner",
      LSItemContentTypes: [UTI],
    },
    {
      CFBundleTypeName: "MP3",
      CFBundleTypeRole: "Viewer",
      LSHandlerRank: "Alternate",
      LSItemContentTypes: ["public.mp3"],
    },
  ],
  // The system then hands over a copy, which needs no security scope to read.
  LSSupportsOpeningDocumentsInPlace: false,
};

module.exports = (config) => ({
  ...config,
  android: { ...config.android, intentFilters },
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...infoPlist } },
});
