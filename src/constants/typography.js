// Android picks a bundled weight by family name, not by `fontWeight`.
export const fonts = {
  regular: "Figtree_400Regular",
  bold: "Figtree_700Bold",
};

export default {
  display: { fontFamily: fonts.bold, fontSize: 26 },
  title: { fontFamily: fonts.bold, fontSize: 18 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  strong: { fontFamily: fonts.bold, fontSize: 16 },
  small: { fontFamily: fonts.bold, fontSize: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 14 },
};
