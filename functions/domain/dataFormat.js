// The version of all that Gongdao stores: documents, files and the phone's storage. See docs/data-model.md#format.
export const DATA_FORMAT = 1;
