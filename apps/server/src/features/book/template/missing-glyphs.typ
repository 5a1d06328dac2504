// Outputs the input characters that no font has. Typst reports none, so they are recognized by
// having the advance and ink bounds of the .notdef glyph.
#import "theme.typ": apply-theme
#show: apply-theme

#let measure-glyph(character) = (
  measure(text(top-edge: "bounds", bottom-edge: "baseline", character)),
  measure(text(top-edge: "baseline", bottom-edge: "bounds", character)),
)

#context {
  let notdef-size = measure-glyph("\u{10FFFD}")
  for character in json("input.json") {
    if measure-glyph(character) == notdef-size [#metadata(character)<output>]
  }
}
