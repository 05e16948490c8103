/** Stops the prebuild when Expo's template has changed, since a missed edit would go unnoticed. */
module.exports = function replaceOnce(file, pattern, replacement) {
  if (file.contents.includes(replacement)) return file;
  const contents = file.contents.replace(pattern, () => replacement);
  if (contents === file.contents) throw new Error(`${file.path} has no match for ${pattern}`);
  return { ...file, contents };
};
