.gallery {
  display: flex;
  gap: 8px;
  height: 220px;
  overflow-x: auto;
  border-radius: 20px;
  scroll-snap-type: x mandatory;
  scrollbar-width: thin;
}
.gallery img {
  flex: 1 0 min(88%, 460px);
  min-width: 0;
  height: 100%;
  object-fit: cover;
  scroll-snap-align: start;
  background: var(--toneTint);
}
.cover {
  display: grid;
  grid-template: 160px / 100%;
  place-items: center;
  overflow: hidden;
  border-radius: 20px;
  background: var(--toneTint);
  color: var(--tone);
}
.cover > * {
  grid-area: 1 / 1;
}
.cover svg {
  width: 100%;
  height: 100%;
}
.cover span {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  border-radius: 50%;
  background: var(--card);
  box-shadow: 0 1px 4px var(--shadow);
  font-size: 32px;
  font-weight: 700;
}
.listing {
  margin-top: 24px;
}
.listing p {
  margin: 0;
}
.listing h1 {
  margin: 4px 0;
  font-size: clamp(24px, 4vw, 32px);
  letter-spacing: -0.02em;
}
.listing ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.listing .card {
  padding: clamp(16px, 3vw, 24px);
}
.category {
  color: var(--tone);
  font-size: 14px;
  font-weight: 600;
}
.listing .chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 16px 0 24px;
}
.chips li {
  padding: 4px 12px;
  border-radius: 20px;
  background: var(--mutedTint);
  font-size: 14px;
}
.chips .verified {
  background: var(--successTint);
  color: var(--success);
  font-weight: 600;
}
.chips .rating {
  background: var(--warningTint);
}
.stars {
  color: var(--warning);
}
.prose {
  white-space: pre-line;
}
.listing .prose + p {
  margin-top: 12px;
}
.caption {
  color: var(--muted);
  font-size: 14px;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding: 12px 0;
}
.rows > li + li {
  border-top: 1px solid var(--divider);
}
.rows > li:last-child {
  padding-bottom: 0;
}
.rows p {
  flex-basis: 100%;
}
.rows b {
  font-weight: 600;
}
.price {
  color: var(--success);
  font-weight: 700;
}
.facilities {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(150px, 40%), 1fr));
  gap: 8px 16px;
}
.facilities li {
  display: flex;
  gap: 8px;
}
.facilities li::before {
  content: '✓';
  color: var(--primary);
}
.enquiry {
  position: sticky;
  bottom: 0;
  margin: 0 -16px -16px;
}
.enquiry .card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  margin: 0;
  padding: 12px 16px;
  border-top: 1px solid var(--divider);
  border-radius: 0;
}
.enquiry .button {
  flex: auto;
  width: auto;
  margin: 0;
}
.enquiry p {
  line-height: 1.3;
}
.scan {
  display: none;
}
@media (min-width: 800px) {
  .gallery {
    height: 320px;
  }
  .cover {
    grid-template-rows: 220px;
  }
  .listing {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 320px;
    gap: 32px;
    align-items: start;
  }
  .enquiry {
    top: 24px;
    margin: 0;
  }
  .enquiry .card {
    display: grid;
    grid-template-columns: 100%;
    gap: 16px;
    padding: 24px;
    border: 0;
    border-radius: 12px;
  }
  .enquiry .price {
    font-size: 24px;
  }
  .scan {
    display: grid;
    grid-template-columns: 120px 1fr;
    gap: 12px;
    align-items: center;
    padding-top: 16px;
    border-top: 1px solid var(--divider);
  }
  .scan svg {
    display: block;
    border-radius: 8px;
  }
}
