/** Fills its positioned parent. The server's pages use the same markup. */
export function Landscape() {
  return (
    <div className="landscape">
      <span />
    </div>
  );
}
