/** What people put before a kind of product to say which they mean. */
export const TRAITS = `
어린이,아동,키즈,어린이용,아동용|children,childrens,child,kids
아기,유아,영아,베이비,유아용,아기용|baby,infant,toddler
성인,성인용|adult
남성,남성용|mens
여성,여성용|womens
애견,애완견,강아지용|dog
고양이,고양이용|cat
무선|wireless,cordless
휴대용|portable
충전식|rechargeable
접이식|folding,foldable
블루투스|bluetooth
리튬,리튬이온|lithium
원목,목재|wooden
스테인리스|stainless
실리콘|silicone
유기농|organic
냉동|frozen
훈제|smoked
비건|vegan
글루텐프리|gluten-free
가품,짝퉁,위조|counterfeit,fake
일본산|japanese
중국산|chinese
`;
