export const VEHICLES = `
승용차|passenger car,~car
스포츠유틸리티차|suv
승합차,미니밴|minivan,passenger van,~van
화물차,트럭|truck,lorry,light commercial vehicle,chassis cab,pickup
소형 트럭·밴|light truck & van
버스|bus,~coach
통학버스,스쿨버스|school bus<bus
캠핑카|motorhome,camper van,camper
트레일러,카라반|trailer,caravan
오토바이,이륜차,모터사이클|motorcycle,motorbike,moped,minibike
삼륜차|three wheeled vehicle,motor tricycle
사륜 오토바이|all-terrain vehicle,atv,a.t.v.,quad bike,off-road vehicle,utility vehicle,side-by-side,off-highway vehicle
스노모빌|snowmobile
골프 카트|golf cart,golf car,low speed vehicle
트랙터|tractor
보트|boat,watercraft
전기차|electric car,electric vehicle
타이어|tire,tyre
에어백|airbag,air bag
안전벨트,안전띠,좌석안전띠|seat belt,safety belt
브레이크,제동장치|brake
조향장치,스티어링|steering
엔진|engine
변속기|transmission,gearbox
연료펌프,연료호스,연료탱크|fuel pump,fuel hose,fuel tank,fuel line
고전압 배터리,고전압배터리|high-voltage battery,traction battery
전조등,헤드램프,후미등,방향지시등|headlight,tail light
후방 카메라|rear-view camera,backup camera
계기판|instrument cluster
현가장치,서스펜션|suspension
선루프|sunroof
와이퍼|wiper
블랙박스|dash cam
자동차 매트|car floor mat
`;
